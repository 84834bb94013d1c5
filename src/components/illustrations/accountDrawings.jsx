import { G } from 'react-native-svg';
import { AlertBadge, Box, Disc, Person, Shape, Stroke, TextLines } from './shapes';

export function IdentityDrawing() {
  return (
    <G transform="rotate(-6 102 90)">
      <Box x={52} y={56} width={100} height={70} radius={10} />
      <Shape d="M52 71v-5a10 10 0 0 1 10-10h80a10 10 0 0 1 10 10v5z" color="primary" />
      <Person x={79} y={115} color="artworkAccent" />
      <TextLines d="M107 87h32M107 99h24M107 111h28" />
    </G>
  );
}

export function RejectedIdentityDrawing() {
  return (
    <>
      <IdentityDrawing />
      <AlertBadge cx={145} cy={119} />
    </>
  );
}

export function SecurityDrawing() {
  return (
    <>
      <Shape d="M76 80V62a24 24 0 0 1 48 0v18h-11V62a13 13 0 0 0-26 0v18z" />
      <Box x={64} y={76} width={72} height={61} radius={13} color="primary" />
      <Disc cx={100} cy={99} r={6} color="onPrimary" />
      <Stroke d="M100 102v10" strokeWidth={5} />
      <Box x={112} y={114} width={48} height={20} radius={10} color="artworkAccent" />
      <Stroke d="M125 124h.1M136 124h.1M147 124h.1" strokeWidth={5.5} />
    </>
  );
}

export function NotificationsDrawing() {
  return (
    <>
      <G transform="rotate(10 100 84)">
        <Disc cx={100} cy={116} r={11} color="artworkAccent" />
        <Disc cx={100} cy={43} r={6} />
        <Shape d="M70 104V77a30 30 0 0 1 60 0v27z" color="primary" />
        <Box x={60} y={102} width={80} height={13} radius={6.5} />
        <Stroke d="M81 78a19 19 0 0 1 9-17" color="artworkPaper" strokeWidth={4} />
      </G>
      <Stroke d="M140 54c5 6 8 13 8 21M66 50c-5 5-8 11-10 18" color="positive" />
    </>
  );
}

export function MessagesDrawing() {
  return (
    <>
      <Shape d="M64 44h52a12 12 0 0 1 12 12v26a12 12 0 0 1-12 12H78l-14 13V94a12 12 0 0 1-12-12V56a12 12 0 0 1 12-12z" />
      <TextLines d="M67 61h44M67 75h26" />
      <Shape
        d="M108 82h36a12 12 0 0 1 12 12v16a12 12 0 0 1-12 12v12l-13-12h-23a12 12 0 0 1-12-12V94a12 12 0 0 1 12-12z"
        color="primary"
      />
      <Stroke d="M113 102h.1M126 102h.1M139 102h.1" strokeWidth={6} />
    </>
  );
}
