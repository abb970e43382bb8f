import { Linking } from 'react-native';
import { createPlatformCaller } from './serviceErrors';

const callPlatform = createPlatformCaller();

export function createLinking() {
  let hasDeliveredLaunchUrl = false;

  return {
    openUrl: url => callPlatform('openUrl', {}, () => Linking.openURL(url)),

    openSettings: () => callPlatform('openSettings', {}, () => Linking.openSettings()),

    subscribeToUrls(listener) {
      let isSubscribed = true;
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      // The platform keeps returning the launch URL, and a pairing link must not be replayed.
      Linking.getInitialURL().then(launchUrl => {
        if (launchUrl && isSubscribed && !hasDeliveredLaunchUrl) {
          hasDeliveredLaunchUrl = true;
          listener(launchUrl);
        }
      });
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
