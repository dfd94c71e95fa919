import './phoneControls.css';

import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { App } from '../../App';
import { browserServices } from './browserServices';
import { applyFault } from './faults';
import { loadScenario } from './scenarios';

const PHONE_WIDTH = 390;
const MAX_UNFRAMED_WIDTH = 500;

const parameters = new URLSearchParams(location.search);
const services = applyFault(browserServices, parameters.get('fault'));
const scenarioLoading = loadScenario(browserServices);
document.documentElement.lang = services.localeProvider.getLocaleSettings().language;

function Preview() {
  const [isReady, setIsReady] = useState(false);
  const isFramed = useWindowDimensions().width > MAX_UNFRAMED_WIDTH && !parameters.has('tablet');
  useEffect(() => {
    void scenarioLoading.then(() => setIsReady(true));
  }, []);

  return (
    <View style={styles.page}>
      <View style={[styles.device, isFramed && styles.phone]}>
        {isReady && <App services={services} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#DCE2EE' },
  device: { flex: 1, width: '100%', overflow: 'hidden' },
  phone: { width: PHONE_WIDTH, maxHeight: 844, borderRadius: 24 },
});

registerRootComponent(Preview);
