import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportHandlerContext } from '../../context/ReportHandlerContext';
import type { ReportParams } from '../../navigation/types';
import { usePushScreen } from '../navigation/usePushScreen';

interface ReportFlow {
  openReport: (params: ReportParams) => void;
  /** Returns the "Şikâyet et" row of an OptionsSheet. */
  getReportOption: (params: ReportParams) => {
    label: string;
    icon: LucideIcon;
    destructive: true;
    onPress: () => void;
  };
}

/** Opens the report flow over any screen. */
export function useReport(): ReportFlow {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const openReport =
    use(ReportHandlerContext) ?? ((params: ReportParams): void => pushScreen('Report', params));
  return {
    openReport,
    getReportOption: params => ({
      label: t('report.action'),
      icon: Flag,
      destructive: true,
      onPress: () => openReport(params),
    }),
  };
}
