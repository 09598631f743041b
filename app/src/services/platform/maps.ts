import { Linking, Platform } from 'react-native';

export interface Maps {
  openAddress: (address: string) => Promise<void>;
}

export const maps: Maps = {
  async openAddress(address) {
    const scheme = Platform.OS === 'ios' ? 'maps' : 'geo';
    await Linking.openURL(`${scheme}:0,0?q=${encodeURIComponent(address)}`);
  },
};
