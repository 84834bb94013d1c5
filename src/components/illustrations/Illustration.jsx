import Svg, { G } from 'react-native-svg';
import { LOGO_PATH } from '../../constants/logo';
import { useTheme } from '../../hooks/useTheme';
import * as account from './accountDrawings';
import * as money from './moneyDrawings';
import { Shape, Stroke } from './shapes';
import * as status from './statusDrawings';

const WIDTH = 200;
const HEIGHT = 144;

const DRAWINGS = {
  activity: money.ActivityDrawing,
  documents: money.DocumentsDrawing,
  market: money.MarketDrawing,
  recipients: money.RecipientsDrawing,
  transfer: money.TransferDrawing,
  vault: money.VaultDrawing,
  wallet: money.WalletDrawing,
  identity: account.IdentityDrawing,
  rejectedIdentity: account.RejectedIdentityDrawing,
  messages: account.MessagesDrawing,
  notifications: account.NotificationsDrawing,
  security: account.SecurityDrawing,
  done: status.DoneDrawing,
  error: status.ErrorDrawing,
  offline: status.OfflineDrawing,
  search: status.SearchDrawing,
  update: status.UpdateDrawing,
};

const WARNING_DRAWINGS = ['error', 'offline', 'rejectedIdentity'];

/** The sun on the horizon between two boabs, which every drawing shares. */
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

/** A decorative drawing. `name` is a key of DRAWINGS. */
export function Illustration({ name = 'activity', width = WIDTH }) {
  const { colors } = useTheme();
  const Drawing = DRAWINGS[name];
  const height = (width * HEIGHT) / WIDTH;

  return (
    <Svg aria-hidden width={width} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <G strokeLinecap="round" strokeLinejoin="round">
        <Landscape
          sunColor={WARNING_DRAWINGS.includes(name) ? 'warningBackground' : 'positiveBackground'}
        />
        <G stroke={colors.onPrimary} strokeWidth={2.5}>
          <Drawing />
        </G>
      </G>
    </Svg>
  );
}
