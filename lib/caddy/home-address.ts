import Constants from 'expo-constants';

/** The development server that this copy of the app came from. A release build has none. */
export function homeAddress(): string | undefined {
  const host = Constants.expoConfig?.hostUri;
  return __DEV__ && host ? `http://${host}` : undefined;
}
