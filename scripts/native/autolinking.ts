import { runReactNativeCli } from '../project';

interface Autolinking {
  project: {
    android: { packageName: string };
    ios: { xcodeProject: { name: string } };
  };
  dependencies: Record<
    string,
    { platforms: { android: { sourceDir: string } | null; ios: { podspecPath: string } | null } }
  >;
}

/** Returns the configuration that Gradle and CocoaPods link from. */
export function loadAutolinking(): Autolinking {
  return JSON.parse(runReactNativeCli(['config']));
}
