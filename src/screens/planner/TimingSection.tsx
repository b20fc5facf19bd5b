import { useTranslation } from 'react-i18next';
import { Card, IconTile, ListRow, Section, SegmentedControl, Text } from '../../components';
import { useServices } from '../../context/AppContext';
import { HOUR_MS, MINUTE_MS, type TripTiming } from '../../domain';
import { useTimedValue } from '../../hooks/useTimedValue';
import { formatDay, formatTime } from '../../i18n';
import { MINUTE_STEP } from './TimePickerSheet';

const MODES = ['leaveNow', 'leaveAt', 'arriveBy'] as const;

interface TimingSectionProps {
  timing: TripTiming;
  onChange: (timing: TripTiming) => void;
  onOpenPicker: () => void;
}

function getDefaultInstant(mode: 'leaveAt' | 'arriveBy', now: number): number {
  const stepMs = MINUTE_STEP * MINUTE_MS;
  return Math.ceil(now / stepMs) * stepMs + (mode === 'arriveBy' ? HOUR_MS : 0);
}

export function TimingSection({ timing, onChange, onOpenPicker }: TimingSectionProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dayAndTime = useTimedValue(
    now =>
      timing.mode !== 'leaveNow' &&
      t('planner.dayTime', {
        day: formatDay(t, timing.instant, now),
        time: formatTime(timing.instant),
      }),
  );

  function handleModeChange(mode: TripTiming['mode']) {
    if (mode === 'leaveNow') {
      onChange({ mode });
      return;
    }
    const instant =
      timing.mode === 'leaveNow' ? getDefaultInstant(mode, clock.now()) : timing.instant;
    onChange({ mode, instant });
    onOpenPicker();
  }

  return (
    <Section title={t('planner.when')}>
      <SegmentedControl
        label={t('planner.when')}
        options={MODES.map(mode => ({ value: mode, label: t(`planner.modes.${mode}`) }))}
        value={timing.mode}
        onChange={handleModeChange}
      />
      {dayAndTime && (
        <Card>
          <ListRow
            leading={<IconTile icon="clock-outline" />}
            title={dayAndTime}
            trailing={
              <Text variant="label" color="accent">
                {t('planner.changeTime')}
              </Text>
            }
            onPress={onOpenPicker}
          />
        </Card>
      )}
    </Section>
  );
}
