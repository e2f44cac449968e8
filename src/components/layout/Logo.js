import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

/** assets/logo.svg. Its colors are the same in both themes. */
export function Logo({size}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Circle cx={80} cy={80} r={80} fill="#FFF0D9" />
        <Circle cx={80} cy={52} r={30} fill="#FFB347" opacity={0.25} />
        <Path
          d="M80 28c10 13 14 20 14 28a14 14 0 0 1-28 0c0-8 4-15 14-28z"
          fill="#FFB347"
        />
        <Path
          d="M80 48c4 5 6 8 6 12a6 6 0 0 1-12 0c0-4 2-7 6-12z"
          fill="#FFFFFF"
        />
        <Rect x={78.5} y={66} width={3} height={14} rx={1.5} fill="#22243A" />
        <Path
          d="M44 78h72v46a12 12 0 0 1-12 12H56a12 12 0 0 1-12-12z"
          fill="#22243A"
        />
        <Rect x={60} y={94} width={40} height={26} rx={4} fill="#FFFFFF" />
        <Path
          d="M68 103h24M68 111h15"
          stroke="#FFB347"
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
