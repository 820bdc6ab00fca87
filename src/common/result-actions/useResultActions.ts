import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { renderReportHtml } from '../../domain/report/renderReportHtml';
import { renderReportText } from '../../domain/report/renderReportText';
import { useServices } from '../../services/ServicesContext';
import type { IconSource } from '../../ui/Icon';
import { useToast } from '../../ui/overlays/ToastContext';
import { useFormatters } from '../formatting/useFormatters';
import { useSaveCalculation } from '../history/useSaveCalculation';
import type { ToolResult } from './ToolResult';
import { useCopyText } from './useCopyText';
import { useDeviceAction } from './useDeviceAction';
import { useSharePdf } from './useSharePdf';

export interface ResultAction {
  label: string;
  icon: IconSource;
  run: (result: ToolResult) => Promise<void>;
}

export function useResultActions(): Record<'copy' | 'share' | 'pdf' | 'save', ResultAction> {
  const { t } = useTranslation();
  const { clock, shareSheet } = useServices();
  const { language, formatDate } = useFormatters();
  const showToast = useToast();
  const runDeviceAction = useDeviceAction();
  const copyText = useCopyText();
  const sharePdf = useSharePdf();
  const saveCalculation = useSaveCalculation();

  function shareResult({ createReport }: ToolResult) {
    return runDeviceAction(
      () => shareSheet.shareText(renderReportText(createReport())),
      t('resultActions.shareFailed'),
    );
  }

  function printResult({ createReport }: ToolResult) {
    const report = createReport();
    const dateText = formatDate(clock.getTimestamp(), 'long');
    const labels = { inputs: t('common.inputs'), steps: t('common.steps') };
    return sharePdf(report.title, (pageSize) =>
      renderReportHtml(report, { language, pageSize, dateText, labels }),
    );
  }

  async function saveResult({ calculation }: ToolResult) {
    const { status } = await saveCalculation(calculation);
    if (status === 'ok') {
      showToast({ message: t('resultActions.saved') });
    }
  }

  return {
    copy: { label: t('common.copy'), icon: Copy, run: (result) => copyText(result.copyText) },
    share: { label: t('resultActions.share'), icon: Share, run: shareResult },
    pdf: { label: t('resultActions.pdf'), icon: FileDown, run: printResult },
    save: { label: t('common.save'), icon: Bookmark, run: saveResult },
  };
}
