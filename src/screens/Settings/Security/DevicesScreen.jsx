import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { QueryState } from '../../../components/feedback/QueryState';
import { ListSkeleton } from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { OptionRow } from '../../../components/rows/OptionRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSubmit } from '../../../hooks/useSubmit';
import {
  useListDevicesQuery,
  useSignOutDeviceMutation,
  useSignOutOtherDevicesMutation,
} from '../../../services/securityApi';
import { showSuccessToast } from '../../../utils/toasts';

const getDeviceName = (t, device) => device.deviceModel ?? t('security.devices.unknown');

function DeviceRow({ device, onPress }) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatMediumDate } = useFormatters();
  const { isCurrent, lastUsedAt, createdAt } = device;
  const lines = [
    isCurrent
      ? t('security.devices.activeNow')
      : t('security.devices.lastUsed', { date: formatRelativeDate(lastUsedAt) }),
    createdAt && t('security.devices.signedIn', { date: formatMediumDate(createdAt) }),
  ];

  return (
    <OptionRow
      icon="phone-portrait-outline"
      tone={isCurrent ? 'positive' : 'neutral'}
      title={getDeviceName(t, device)}
      subtitle={lines.filter(Boolean).join('\n')}
      hasChevron={!isCurrent}
      onPress={onPress}
    />
  );
}

function DeviceList({ devices: [currentDevice, ...otherDevices], onSelect, onChangePassword }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('security.devices.current')} />
      <Card padding="listRows">
        <DeviceRow device={currentDevice} />
      </Card>
      <SectionHeader title={t('security.devices.others')} />
      <Card padding="listRows">
        {otherDevices.map((device) => (
          <DeviceRow key={device.id} device={device} onPress={() => onSelect(device)} />
        ))}
        {otherDevices.length === 0 ? (
          <OptionRow
            icon="checkmark"
            title={t('security.devices.noneTitle')}
            subtitle={t('security.devices.noneMessage')}
            hasChevron={false}
          />
        ) : null}
      </Card>
      {otherDevices.length > 0 ? (
        <Notice
          title={t('security.devices.adviceTitle')}
          message={t('security.devices.adviceMessage')}
          onPress={onChangePassword}
        />
      ) : null}
    </>
  );
}

export function DevicesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useListDevicesQuery();
  const [signOutDevice] = useSignOutDeviceMutation();
  const [signOutOtherDevices] = useSignOutOtherDevicesMutation();
  const { submit, isSubmitting, errorMessage, clearError } = useSubmit();
  // Without a `device`, the sheet is about all other devices.
  const [{ isVisible, device }, setSheet] = useState({ isVisible: false });
  const closeSheet = () => setSheet({ isVisible: false, device });

  function openSheet(selectedDevice) {
    clearError();
    setSheet({ isVisible: true, device: selectedDevice });
  }

  function confirmSignOut() {
    const sendRequest = () => (device ? signOutDevice(device.id) : signOutOtherDevices());
    submit(sendRequest, {
      findResult: sendRequest,
      onSuccess() {
        closeSheet();
        showSuccessToast(
          t(device ? 'security.devices.signedOut' : 'security.devices.signedOutAll'),
        );
      },
    });
  }

  const signOutButton = (
    <Button
      variant="destructive"
      label={t('security.devices.signOutAll')}
      onPress={() => openSheet()}
    />
  );
  return (
    <Screen
      title={t('security.devices.title')}
      refreshQuery={query}
      footer={query.data?.items.length > 1 ? signOutButton : null}
    >
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {({ items }) => (
          <DeviceList
            devices={items}
            onSelect={openSheet}
            onChangePassword={() => navigation.navigate('ChangePassword')}
          />
        )}
      </QueryState>
      <ConfirmSheet
        isVisible={isVisible}
        isDestructive
        title={
          device
            ? t('security.devices.confirmTitle', { name: getDeviceName(t, device) })
            : t('security.devices.confirmAllTitle')
        }
        message={t(
          device ? 'security.devices.confirmMessage' : 'security.devices.confirmAllMessage',
        )}
        confirmLabel={t('security.devices.confirm')}
        isLoading={isSubmitting}
        errorMessage={errorMessage}
        onConfirm={confirmSignOut}
        onClose={closeSheet}
      />
    </Screen>
  );
}
