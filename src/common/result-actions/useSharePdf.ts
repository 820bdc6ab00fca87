import { useTranslation } from 'react-i18next';

import { getPageSize, type PageSize } from '../../domain/report/PageSize';
import { useServices } from '../../services/ServicesContext';
import { useDeviceLocale } from '../settings/DeviceLocaleContext';
import { useDeviceAction } from './useDeviceAction';

type SharePdf = (name: string, renderHtml: (pageSize: PageSize) => string) => Promise<void>;

/** Returns `sharePdf`, which prints on the region's paper size and opens the share sheet. */
export function useSharePdf(): SharePdf {
  const { t } = useTranslation();
  const { pdfPrinter, shareSheet } = useServices();
  const pageSize = getPageSize(useDeviceLocale().regionCode);
  const runDeviceAction = useDeviceAction();
  return (name, renderHtml) =>
    runDeviceAction(async () => {
      const uri = await pdfPrinter.printToFile({ html: renderHtml(pageSize), pageSize, name });
      await shareSheet.shareFile(uri, 'pdf');
    }, t('resultActions.pdfFailed'));
}
