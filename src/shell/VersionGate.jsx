import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../components/buttons/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { useAppConfig } from '../hooks/useAppConfig';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { useGetConfigQuery } from '../services/configApi';
import { showErrorToast } from '../utils/toasts';
import { FullScreenMessage } from './FullScreenMessage';

const parseVersion = (version) => version.split('.').map(Number);

function isOlderVersion(version, minimumVersion) {
  const minimumParts = parseVersion(minimumVersion);
  const differences = parseVersion(version).map((part, index) => part - minimumParts[index]);
  return differences.find((difference) => difference !== 0) < 0;
}

function UpdateScreen({ storeUrl }) {
  const { t } = useTranslation();
  const { openUrl } = useDeviceServices();
  const { supportPhone } = useAppConfig();
  const openStore = () => openUrl(storeUrl).catch(() => showErrorToast(t('shell.update.failed')));

  return (
    <FullScreenMessage footer={<Button label={t('shell.update.action')} onPress={openStore} />}>
      <EmptyState
        illustration="update"
        title={t('shell.update.title')}
        message={t('shell.update.message', { supportPhone })}
      />
    </FullScreenMessage>
  );
}

/** Replaces the app while it is older than the server allows, as of the last start or resume. */
export function VersionGate({ children }) {
  const { version } = useAppConfig();
  const appRules = useGetConfigQuery().data?.app;
  if (!appRules || !isOlderVersion(version, appRules.minimumVersion)) return children;

  const { appStoreUrl, playStoreUrl } = appRules;
  return <UpdateScreen storeUrl={Platform.OS === 'ios' ? appStoreUrl : playStoreUrl} />;
}
