import { useTranslation } from 'react-i18next';
import type { BuildStatus } from '../../domain';
import type { Tone } from '../../theme';
import { StatusLabel } from '../StatusLabel';

const STATUS_TONES: Record<BuildStatus, Tone> = {
  open: 'accent',
  construction: 'warning',
  planned: 'neutral',
};

export function BuildStatusLabel({ status }: { status: BuildStatus }) {
  const { t } = useTranslation();
  return <StatusLabel tone={STATUS_TONES[status]} label={t(`common.status.${status}`)} />;
}
