import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../config/theme';
import worldOutlines from './worldOutlines.json';

const MARKER_RADIUS = 7;
const { width, height, outlines, markers } = worldOutlines;

function joinPaths(countries: { path: string }[]): string {
  return countries.map((country) => country.path).join('');
}

const LAND_PATH = joinPaths(outlines);

/** Highlights the countries of `countryCodes`. */
export function WorldMap({ countryCodes }: { countryCodes: Set<string> }) {
  const { t } = useTranslation('passport');
  const isVisited = ({ countryCode }: { countryCode: string }) => countryCodes.has(countryCode);

  return (
    <View
      accessible
      role="img"
      aria-label={t('worldMap', { count: countryCodes.size })}
      style={styles.map}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path d={LAND_PATH} fill={colors.track} />
        <Path d={joinPaths(outlines.filter(isVisited))} fill={colors.success} />
        {markers.filter(isVisited).map(({ countryCode, x, y }) => (
          <Circle key={countryCode} cx={x} cy={y} r={MARKER_RADIUS} fill={colors.success} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { width: '92%', alignSelf: 'center', aspectRatio: width / height },
});
