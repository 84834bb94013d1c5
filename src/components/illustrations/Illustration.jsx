import Svg, { G } from 'react-native-svg';
import { LOGO_PATH } from '../../constants/logo';
import { useTheme } from '../../hooks/useTheme';
import * as account from './accountScenes';
import * as money from './moneyScenes';
import { Shape, Stroke } from './shapes';
import * as status from './statusScenes';

const WIDTH = 200;
const HEIGHT = 144;

const SCENES = {
  activity: money.ActivityScene,
  documents: money.DocumentsScene,
  market: money.MarketScene,
  recipients: money.RecipientsScene,
  transfer: money.TransferScene,
  vault: money.VaultScene,
  wallet: money.WalletScene,
  identity: account.IdentityScene,
  rejectedIdentity: account.RejectedIdentityScene,
  messages: account.MessagesScene,
  notifications: account.NotificationsScene,
  security: account.SecurityScene,
  done: status.DoneScene,
  error: status.ErrorScene,
  offline: status.OfflineScene,
  search: status.SearchScene,
  update: status.UpdateScene,
};

const WARNING_SCENES = ['error', 'offline', 'rejectedIdentity'];

/** The sun on the horizon between two boabs, which every scene shares. */
function Landscape({ sunColor }) {
  return (
    <>
      <Shape d="M47 138a74 74 0 1 1 106 0z" color={sunColor} />
      <Shape d={LOGO_PATH} color="primaryMuted" transform="translate(6 101) scale(0.42)" />
      <Shape d={LOGO_PATH} color="primaryMuted" transform="translate(167 115.2) scale(0.26)" />
      <Stroke d="M6 138h188" color="primaryMuted" strokeWidth={2.5} />
    </>
  );
}

/** A decorative drawing. `name` is a key of SCENES. */
export function Illustration({ name = 'activity', width = WIDTH }) {
  const { colors } = useTheme();
  const Scene = SCENES[name];
  const height = (width * HEIGHT) / WIDTH;

  return (
    <Svg aria-hidden width={width} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <G strokeLinecap="round" strokeLinejoin="round">
        <Landscape
          sunColor={WARNING_SCENES.includes(name) ? 'warningBackground' : 'positiveBackground'}
        />
        <G stroke={colors.onPrimary} strokeWidth={2.5}>
          <Scene />
        </G>
      </G>
    </Svg>
  );
}
