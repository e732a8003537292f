import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { createStore } from '../../utils/store';

// An eighth of the app's script, which a browser should not parse at launch. Suspense would hold
// the chart back for 300 ms.
const library = createStore(null);
const load = () => import('react-native-chart-kit/v2').then(library.set, () => {});

export function LineChart(props) {
  const Chart = useStore(library)?.LineChart;
  useEffect(() => {
    load();
  }, []);
  return Chart ? <Chart {...props} /> : <View style={{ height: props.height }} />;
}
