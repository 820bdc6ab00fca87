import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ToolId } from '../../domain/history/HistoryEntry';
import type { ToolInputs } from '../history/loadToolHistory';

export interface ToolParams<Tool extends ToolId> {
  /** Restores every input, mode and sub-tab. */
  inputs?: ToolInputs<Tool>;
  /** Opens a sub-tab, mode, engineering calculator or unit category by its ID. */
  sectionId?: string;
  /** A decimal string from another tool, at full precision. It may have an exponent. */
  receivedValue?: string;
}

export type TabParamList = {
  Tools: undefined;
  Calculator: ToolParams<'calc'> | undefined;
  Invoices: undefined;
  Settings: undefined;
};

/** The route of a tool is named by its `ToolId`. */
export type StackParamList = { [Tool in ToolId]: ToolParams<Tool> | undefined } & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  History: undefined;
  About: undefined;
  /** Without `invoiceId` it opens a new draft. `receivedValue` is the unit price of a new line. */
  InvoiceEditor: { invoiceId?: string; receivedValue?: string } | undefined;
};

export type StackScreenProps<Route extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Route
>;

export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
