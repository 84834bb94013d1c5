import { G } from 'react-native-svg';
import { Box, Coin, Disc, Person, Shape, Stroke, TextLines } from './shapes';

export function ActivityDrawing() {
  return (
    <>
      <Shape d="M68 46a8 8 0 0 1 8-8h48a8 8 0 0 1 8 8v84l-8-6-8 6-8-6-8 6-8-6-8 6-8-6-8 6z" />
      <Disc cx={84} cy={58} r={5} color="primary" />
      <Disc cx={84} cy={79} r={5} color="artworkAccent" />
      <Disc cx={84} cy={100} r={5} color="primary" />
      <TextLines d="M97 58h23M97 79h17M97 100h11" />
      <Disc cx={135} cy={115} r={22} color="primary" />
      <Disc cx={135} cy={115} r={15} />
      <Stroke d="M135 106v9l6 4" />
    </>
  );
}

export function TransferDrawing() {
  return (
    <>
      <Stroke d="M56 128c12 0 22-5 28-14" color="positive" strokeDasharray={[1, 7]} />
      <Shape d="M92 87l4 28 17-16 41-57z" color="primaryMuted" />
      <Shape d="M154 42L58 72l34 15z" />
      <Shape d="M154 42l-52 51 34 20z" color="primary" />
      <Coin cx={82} cy={44} r={11} />
    </>
  );
}

export function RecipientsDrawing() {
  return (
    <>
      <G transform="rotate(10 128 92)">
        <Box x={100} y={56} width={56} height={72} color="primary" />
        <Person x={130} y={104} />
      </G>
      <G transform="rotate(-7 84 88)">
        <Box x={54} y={48} width={58} height={78} />
        <Person x={83} y={96} color="artworkAccent" />
        <TextLines d="M70 111h26" />
      </G>
      <Disc cx={113} cy={124} r={13} />
      <Stroke d="M113 118v12M107 124h12" />
    </>
  );
}

export function WalletDrawing() {
  return (
    <>
      <G transform="rotate(-14 94 72)">
        <Box x={64} y={54} width={60} height={40} radius={6} />
        <Stroke d="M66 66h56" strokeWidth={6} strokeLinecap="butt" />
      </G>
      <Coin cx={131} cy={65} r={14} />
      <Box x={56} y={74} width={92} height={63} radius={12} color="primary" />
      <Box x={122} y={94} width={32} height={23} />
      <Disc cx={134} cy={105.5} r={2} color="onPrimary" />
      <Stroke d="M68 124h18" />
    </>
  );
}

export function MarketDrawing() {
  return (
    <>
      <Box x={54} y={48} width={96} height={78} radius={10} />
      <Shape d="M66 100l19-19 14 11 21-24 18 7v39H66z" color="primary" stroke="none" />
      <Stroke d="M66 100l19-19 14 11 21-24 18 7" />
      <Disc cx={120} cy={68} r={4.5} />
      <TextLines d="M67 62h20" />
      <Coin cx={146} cy={122} r={15} />
    </>
  );
}

export function VaultDrawing() {
  return (
    <>
      <Box x={97} y={44} width={6} height={24} radius={3} color="primary" />
      <Shape d="M100 54c-12 1-19-5-20-16 12-1 19 5 20 16z" color="primary" />
      <Shape d="M100 48c0-13 8-20 23-20 0 13-9 20-23 20z" color="primary" />
      <Box x={62} y={65} width={76} height={72} radius={12} color="primary" />
      <Box x={71} y={74} width={58} height={54} radius={7} />
      <Disc cx={96} cy={101} r={15} color="artworkAccent" />
      <Disc cx={96} cy={101} r={7} />
      <Stroke d="M96 101l4-4" />
      <Stroke d="M120 93v16" strokeWidth={4} />
      <Coin cx={144} cy={124} />
    </>
  );
}

export function DocumentsDrawing() {
  return (
    <>
      <Box x={84} y={44} width={62} height={84} color="primary" transform="rotate(11 115 86)" />
      <Shape d="M62 54a8 8 0 0 1 8-8h38l20 20v63a8 8 0 0 1-8 8H70a8 8 0 0 1-8-8z" />
      <Shape d="M108 46v14a6 6 0 0 0 6 6h14z" color="artworkShade" />
      <TextLines d="M75 64h20M75 77h28" />
      <Box x={75} y={108} width={10} height={17} radius={2} color="primary" />
      <Box x={90} y={100} width={10} height={25} radius={2} color="artworkAccent" />
      <Box x={105} y={91} width={10} height={34} radius={2} color="primary" />
    </>
  );
}
