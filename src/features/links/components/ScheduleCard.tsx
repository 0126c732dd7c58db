import dayjs from 'dayjs';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDeviceTimeZone } from '@/lib/dates';
import { spacing } from '@/theme';
import { Badge, Card, Text } from '@/ui';
import { getStatusBadge } from '../describeLink';
import type { LinkFormValues } from '../formValues';
import { useScheduleClock } from '../hooks/useScheduleClock';
import { getLinkStatus, isScheduleValid } from '../status';
import { DateTimeField } from './DateTimeField';

const getNextFullHour = () => dayjs().add(1, 'hour').startOf('hour');

interface ScheduleCardProps {
  form: UseFormReturn<LinkFormValues>;
  isNewLink: boolean;
}

export function ScheduleCard({ form, isNewLink }: ScheduleCardProps) {
  const { t } = useTranslation();
  const start = useController({ control: form.control, name: 'startsAt' });
  const end = useController({
    control: form.control,
    name: 'endsAt',
    rules: {
      validate: (_endsAt, values) => isScheduleValid(values) || t('fieldErrors.ends_before_start'),
    },
  });
  const schedule = { startsAt: start.field.value, endsAt: end.field.value };
  const status = getLinkStatus(schedule, useScheduleClock([schedule]));
  const hasStatus = !isNewLink || schedule.startsAt !== null || schedule.endsAt !== null;
  const hintKey = status === 'live' && schedule.endsAt ? 'liveUntilEnd' : status;

  function changeInstant(name: 'startsAt' | 'endsAt', value: string | null) {
    form.setValue(name, value, { shouldDirty: true });
    void form.trigger('endsAt');
  }

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="headline">
            {t('links.schedule')}
          </Text>
          {hasStatus && <Badge {...getStatusBadge(status)} />}
        </View>
        <Text variant="secondary" color="textMuted">
          {t(`links.scheduleHint.${hintKey}`)}
        </Text>
      </View>
      <DateTimeField
        label={t('links.startsAt')}
        placeholder={t('links.startsAtPlaceholder')}
        value={schedule.startsAt}
        error={start.fieldState.error?.message}
        getDefaultDate={() => getNextFullHour().toDate()}
        onChange={(value) => changeInstant('startsAt', value)}
      />
      <DateTimeField
        label={t('links.endsAt')}
        placeholder={t('links.endsAtPlaceholder')}
        value={schedule.endsAt}
        error={end.fieldState.error?.message}
        getDefaultDate={() =>
          dayjs(status === 'scheduled' ? schedule.startsAt : getNextFullHour())
            .add(1, 'day')
            .toDate()
        }
        onChange={(value) => changeInstant('endsAt', value)}
      />
      <Text variant="caption" color="textMuted">
        {t('links.timeZone', { timeZone: getDeviceTimeZone().replace(/_/g, ' ') })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
