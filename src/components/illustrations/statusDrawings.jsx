import { G } from 'react-native-svg';
import { AlertBadge, Box, Disc, Shape, Stroke, TextLines } from './shapes';

export function SearchDrawing() {
  return (
    <>
      <G transform="rotate(-7 88 84)">
        <Box x={58} y={44} width={62} height={80} />
        <TextLines d="M71 61h34M71 75h22M71 89h16M71 103h18" />
      </G>
      <G transform="rotate(-42 118 94)">
        <Box x={112} y={116} width={12} height={32} radius={6} color="artworkAccent" />
        <Disc cx={118} cy={94} r={26} color="primary" />
        <Disc cx={118} cy={94} r={18} />
      </G>
      <Stroke d="M107 93a11 11 0 0 1 10-10" color="primary" strokeWidth={4} />
    </>
  );
}

export function DoneDrawing() {
  return (
    <>
      <Shape d="M56 110l12-24h68l12 24z" color="artworkShade" />
      <Disc cx={102} cy={70} r={27} color="primary" />
      <Stroke d="M90 70l9 9 16-18" strokeWidth={4.5} />
      <Shape d="M56 110h26l5 10h30l5-10h26v19a8 8 0 0 1-8 8H64a8 8 0 0 1-8-8z" />
      <Stroke d="M136 50l7-6M141 64h9M68 50l-7-6M63 64h-9" color="positive" />
    </>
  );
}

export function OfflineDrawing() {
  return (
    <>
      <Shape d="M72 116a23 23 0 0 1-3-46 32 32 0 0 1 62-2 24 24 0 0 1-1 48z" />
      <Stroke
        d="M80 79a29 29 0 0 1 40 0M89 89a16 16 0 0 1 22 0"
        color="artworkShade"
        strokeWidth={5}
      />
      <Disc cx={100} cy={100} r={4} color="artworkShade" stroke="none" />
      <Disc cx={138} cy={113} r={16} color="artworkAccent" />
      <Stroke d="M132 107l12 12M144 107l-12 12" strokeWidth={3.5} />
    </>
  );
}

export function ErrorDrawing() {
  return (
    <>
      <Shape d="M94 47a6.3 6.3 0 0 1 12 0l24 80H70z" color="artworkAccent" />
      <Shape d="M88.3 66h23.4l4.2 14H84.1zM79.6 95h40.8l4.2 14H75.4z" />
      <Box x={60} y={126} width={80} height={11} radius={5} color="artworkAccent" />
      <AlertBadge cx={138} cy={62} />
    </>
  );
}

export function UpdateDrawing() {
  return (
    <>
      <Box x={72} y={38} width={56} height={99} radius={12} />
      <Stroke d="M94 47h12M91 128h18" />
      <Disc cx={100} cy={86} r={19} color="primary" />
      <Stroke d="M100 95V77M92 85l8-8 8 8" strokeWidth={3.5} />
      <Shape d="M138 44q2 12 13 14-11 2-13 14-2-12-13-14 11-2 13-14z" color="artworkAccent" />
    </>
  );
}
