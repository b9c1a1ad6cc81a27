import { readdirSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  IOSConfig,
  withDangerousMod,
  withPlugins,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

const TONE_DIRECTORY = 'assets/tones';
const XCODE_GROUP_NAME = 'Resources';

const withAndroidTones: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const rawDirectory = path.join(platformProjectRoot, 'app/src/main/res/raw');
      await cp(path.join(projectRoot, TONE_DIRECTORY), rawDirectory, { recursive: true });
      return modConfig;
    },
  ]);

const withIosTones: ConfigPlugin = config =>
  withXcodeProject(config, modConfig => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const toneDirectory = path.join(projectRoot, TONE_DIRECTORY);
    IOSConfig.XcodeUtils.ensureGroupRecursively(modConfig.modResults, XCODE_GROUP_NAME);
    for (const fileName of readdirSync(toneDirectory)) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: path.relative(platformProjectRoot, path.join(toneDirectory, fileName)),
        groupName: XCODE_GROUP_NAME,
        project: modConfig.modResults as unknown,
        isBuildFile: true,
      });
    }
    return modConfig;
  });

/** Adds the tones as native resources. The expo-asset plugin cannot: it skips WAV files. */
const withTones: ConfigPlugin = config => withPlugins(config, [withAndroidTones, withIosTones]);

export default withTones;
