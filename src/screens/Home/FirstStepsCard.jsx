import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../components/buttons/IconButton';
import { Icon } from '../../components/graphics/Icon';
import { Card } from '../../components/layout/Card';
import { Text } from '../../components/text/Text';
import { preferencesChanged } from '../../features/preferencesSlice';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { listFirstSteps } from './listFirstSteps';

const MARKERS = {
  completed: { className: 'bg-positiveBackground', color: 'positive', icon: 'checkmark' },
  open: { className: 'bg-primary', color: 'onPrimary' },
  waiting: { className: 'bg-warningBackground', color: 'warning', icon: 'time-outline' },
  failed: { className: 'bg-negativeBackground', color: 'negative', icon: 'alert' },
  upcoming: { className: 'bg-surfaceMuted', color: 'textSecondary' },
};
const EMAIL_MARKER = { ...MARKERS.waiting, icon: 'mail-unread-outline' };
const INACTIVE_STATES = ['completed', 'upcoming'];

function Marker({ marker: { className, color, icon }, number }) {
  return (
    <View
      aria-hidden
      className={clsx('h-8 w-8 items-center justify-center rounded-full', className)}
    >
      {icon ? (
        <Icon name={icon} size={18} color={color} />
      ) : (
        <Text variant="row" color={color} allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}

/** Only a step that the user can act on has a caption and opens its screen. */
function StepRow({ step: { state, title, caption, route }, marker = MARKERS[state], number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  if (INACTIVE_STATES.includes(state)) {
    return (
      <View
        accessible
        role="group"
        aria-label={`${title}, ${t(`common.timeline.${state}`)}`}
        className="min-h-11 flex-row items-center gap-3 py-1.5"
      >
        <Marker marker={marker} number={number} />
        <Text weight="medium" color="textSecondary" className="flex-1">
          {title}
        </Text>
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate(...route)}
      className="min-h-11 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <Marker marker={marker} number={number} />
      <View className="flex-1 gap-0.5">
        <Text variant="row">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
      {isLargeText ? null : <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Pressable>
  );
}

function CardHeader({ steps, isDismissible }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const count = steps.filter(({ state }) => state !== 'completed').length;

  return (
    <View className="flex-row items-start gap-3 py-1.5">
      <View className="flex-1">
        <Text role="heading" variant="section">
          {t('home.steps.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('home.steps.remaining', { count })}
        </Text>
      </View>
      {isDismissible ? (
        <IconButton
          variant="plain"
          icon="close"
          label={t('home.steps.hide')}
          onPress={() => dispatch(preferencesChanged({ areFirstStepsHidden: true }))}
          className="-mr-3 -mt-2.5"
        />
      ) : null}
    </View>
  );
}

/** The steps left to a first transfer, and under them the email address that awaits confirmation. */
export function FirstStepsCard({ recipient }) {
  const { t } = useTranslation();
  const { kycStatus, email, isEmailConfirmed } = useCurrentUser();
  const steps = listFirstSteps(t, { kycStatus, recipient });
  const emailStep = {
    title: t('security.confirmEmail.title'),
    caption: t('security.confirmEmail.notice', { email }),
    route: ['ConfirmEmail'],
  };

  return (
    <Card padding="detailRows">
      <CardHeader steps={steps} isDismissible={kycStatus === 'approved'} />
      {steps.map((step, index) => (
        <StepRow key={index} step={step} number={index + 1} />
      ))}
      {isEmailConfirmed === false ? (
        <View className="mt-2 border-t border-border pt-2">
          <StepRow step={emailStep} marker={EMAIL_MARKER} />
        </View>
      ) : null}
    </Card>
  );
}
