import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow, Screen, Section } from '../../components';
import { joinLabel } from '../../i18n';

const SECTIONS = [
  {
    name: 'advantages',
    tone: 'accent',
    points: [
      { name: 'traffic', icon: 'bridge' },
      { name: 'frequency', icon: 'clock-fast' },
      { name: 'comfort', icon: 'snowflake' },
      { name: 'cost', icon: 'currency-inr' },
      { name: 'air', icon: 'leaf' },
    ],
  },
  {
    name: 'disadvantages',
    tone: 'warning',
    points: [
      { name: 'coverage', icon: 'map-marker-off-outline' },
      { name: 'lastMile', icon: 'rickshaw' },
      { name: 'crowds', icon: 'account-group-outline' },
      { name: 'night', icon: 'weather-night' },
    ],
  },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')} subtitle={t('settings.aboutCaption')}>
      {SECTIONS.map(section => (
        <Section key={section.name} title={t(`about.${section.name}`)}>
          <ListCard>
            {section.points.map(({ name, icon }) => {
              const title = t(`about.points.${name}.title`);
              const body = t(`about.points.${name}.body`);
              return (
                <ListRow
                  key={name}
                  aria-label={joinLabel([title, body])}
                  leading={<IconTile icon={icon} tone={section.tone} />}
                  title={title}
                  subtitle={body}
                />
              );
            })}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
