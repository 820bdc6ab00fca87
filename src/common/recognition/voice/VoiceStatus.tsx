import Ear from 'lucide-react-native/icons/ear';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../ui/Notice';
import { PendingRequestRow } from '../PendingRequestRow';
import { RecognitionNotice } from '../RecognitionNotice';
import { RecordingCard } from './RecordingCard';
import { TranscriptRow } from './TranscriptRow';
import type { VoiceInput } from './useVoiceInput';

/** One card for the recording, the request or its outcome. It renders nothing while idle. */
export function VoiceStatus({ voiceInput }: { voiceInput: VoiceInput }): ReactElement | null {
  const { t } = useTranslation();
  const { state, cancelInput } = voiceInput;
  switch (state.status) {
    case 'idle':
      return null;
    case 'recording':
      return <RecordingCard session={state.session} onCancel={cancelInput} />;
    case 'transcribing':
      return <PendingRequestRow label={t('voice.transcribing')} onCancel={cancelInput} />;
    case 'applied':
      return <TranscriptRow transcript={state.transcript} onUndo={state.undo} />;
    case 'failed':
      return <RecognitionNotice code={state.code} onRetry={state.retry} onClose={cancelInput} />;
    case 'notUnderstood':
      return (
        <Notice
          icon={Ear}
          title={
            state.unknownWord === undefined
              ? t('voice.notUnderstood')
              : t('voice.unknownWord', { word: state.unknownWord })
          }
          message={t('voice.heardOnly', { transcript: state.transcript })}
          onClose={cancelInput}
        />
      );
  }
}
