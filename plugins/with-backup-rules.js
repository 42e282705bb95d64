const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidFile = require('./with-android-file');

// Android stops backing up an app whose data exceeds 25 MB, and ten snapshots would reach that
// long before the database does. The domain `file` is the document directory.
const EXCLUDE_SNAPSHOTS = '<exclude domain="file" path="snapshots/" />';

/** For Android 11 and earlier. */
const BACKUP_RULES = `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
  ${EXCLUDE_SNAPSHOTS}
</full-backup-content>
`;

/** For Android 12 and later. A transfer between two phones has no quota and keeps everything. */
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${EXCLUDE_SNAPSHOTS}
  </cloud-backup>
</data-extraction-rules>
`;

module.exports = function withBackupRules(config) {
  config = withAndroidFile(config, 'main/res/xml/backup_rules.xml', BACKUP_RULES);
  config = withAndroidFile(config, 'main/res/xml/data_extraction_rules.xml', DATA_EXTRACTION_RULES);
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });
};
