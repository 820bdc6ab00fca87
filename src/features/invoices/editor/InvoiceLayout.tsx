import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InvoiceTotals } from '../../../domain/invoice/calculateInvoiceTotals';
import type { InvoiceLine } from '../../../domain/invoice/Invoice';
import { toPrintedLine, type PrintedLine } from '../../../domain/invoice/toPrintedLine';
import { RowGroupItem } from '../../../ui/Card';
import { StackScreenLayout } from '../../../ui/screen/StackScreenLayout';
import { SectionHeader } from '../../../ui/SectionHeader';
import { CARD_GAP, GUTTER } from '../../../ui/theme/metrics';

interface InvoiceLayoutProps {
  title: string;
  headerActions: ReactNode;
  parties: ReactNode;
  lines: InvoiceLine[];
  totals: InvoiceTotals;
  renderLine: (line: PrintedLine, lineIndex: number) => ReactNode;
  /** The last row of the card of lines. */
  addLineRow?: ReactNode;
  /** Fixed at the bottom. */
  buttons: ReactNode;
}

/** The frame of an invoice, with `children` after the lines. The lines are virtualised. */
export function InvoiceLayout({
  title,
  headerActions,
  parties,
  lines,
  totals,
  renderLine,
  addLineRow,
  buttons,
  children,
}: PropsWithChildren<InvoiceLayoutProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreenLayout title={title} headerActions={headerActions} footer={buttons}>
      <FlashList
        data={lines}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={!addLineRow && index === lines.length - 1}>
            {renderLine(toPrintedLine(item, index, totals), index)}
          </RowGroupItem>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.beforeLines}>
            {parties}
            <SectionHeader title={t('invoices.items')} />
          </View>
        }
        ListFooterComponent={
          <>
            {addLineRow && (
              <RowGroupItem isFirst={lines.length === 0} isLast>
                {addLineRow}
              </RowGroupItem>
            )}
            <View style={styles.afterLines}>{children}</View>
          </>
        }
      />
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  beforeLines: { paddingBottom: CARD_GAP, gap: CARD_GAP },
  afterLines: { paddingTop: CARD_GAP, gap: CARD_GAP },
});
