const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'network_security_config';

async function writeNetworkSecurityConfig(androidDirectory, { sourceSet, allowsCleartext }) {
  const outputDirectory = path.join(androidDirectory, 'app/src', sourceSet, 'res/xml');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, `${RESOURCE_NAME}.xml`),
    `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsCleartext}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`,
  );
}

/** Makes Android trust user-installed certificate authorities, which sign many self-hosted servers' certificates. */
module.exports = function withUserCertificates(config) {
  const configWithResources = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const androidDirectory = modConfig.modRequest.platformProjectRoot;
      await writeNetworkSecurityConfig(androidDirectory, { sourceSet: 'main', allowsCleartext: false });
      // The resource overrides the debug manifests' usesCleartextTraffic, which those builds need to reach Metro.
      for (const sourceSet of ['debug', 'debugOptimized']) {
        await writeNetworkSecurityConfig(androidDirectory, { sourceSet, allowsCleartext: true });
      }
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithResources, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
