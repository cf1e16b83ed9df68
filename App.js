import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ToastLayer from './src/components/shared/ToastLayer.js';
import { ServicesProvider } from './src/contexts/ServicesContext.js';
import RootScreen from './src/screens/RootScreen.js';

export default function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar hidden />
        <ServicesProvider services={services}>
          <RootScreen />
        </ServicesProvider>
        <services.sound.Host />
        <ToastLayer />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
