// A phone lets an app use a domain's passkeys only if the domain lists that app in these files.

export function buildAppleAssociation({ iosAppIds }) {
  return { webcredentials: { apps: iosAppIds } };
}

export function buildAndroidAssetLinks({ androidPackage, androidCertFingerprints }) {
  if (androidCertFingerprints.length === 0) {
    return [];
  }
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidCertFingerprints,
      },
    },
  ];
}
