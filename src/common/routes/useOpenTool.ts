import { CommonActions, StackActions } from '@react-navigation/native';
import { useCallback } from 'react';

import type { ToolId } from '../../domain/history/HistoryEntry';
import { useStackNavigation, type ToolParams } from './routes';

export type OpenTool = <Tool extends ToolId>(tool: Tool, params?: ToolParams<Tool>) => void;

/** Returns `openTool`, which switches to the Calculator tab or pushes any other tool. */
export function useOpenTool(): OpenTool {
  const navigation = useStackNavigation();
  return useCallback<OpenTool>(
    (tool, params) =>
      navigation.dispatch(
        tool === 'calc'
          ? StackActions.popTo('Tabs', { screen: 'Calculator', params })
          : CommonActions.navigate(tool, params),
      ),
    [navigation],
  );
}
