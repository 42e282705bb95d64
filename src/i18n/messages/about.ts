import { defineMessages } from '@/i18n/define-messages';

export const about = defineMessages({
  en: {
    title: 'About Dayleaf',
    appName: 'Dayleaf',
    version: 'Version {{version}}',
    privacy: 'Privacy',
    offline: {
      title: 'Nothing is collected',
      text: 'There is no account, advertising or analytics. Dayleaf never sends your data over the internet.',
    },
    storage: {
      title: 'Stored on this phone',
      text: 'Your data stays in the app. If you back up your phone to iCloud or Google, that backup can include it.',
    },
    permissions: {
      title: 'Only the access you allow',
      text: 'Your calendar is read only when you import from it, and is never changed. Reminders are scheduled on the phone.',
    },
    files: {
      title: 'Exports go where you choose',
      text: 'Backup and CSV files aren’t encrypted, so keep them somewhere you trust.',
    },
    licenses: 'Open-source licenses',
  },
  ko: {
    title: 'Dayleaf 정보',
    appName: 'Dayleaf',
    version: '버전 {{version}}',
    privacy: '개인정보 보호',
    offline: {
      title: '아무것도 수집하지 않아요',
      text: '계정, 광고, 사용 분석이 없어요. Dayleaf는 데이터를 인터넷으로 보내지 않아요.',
    },
    storage: {
      title: '이 휴대폰에 저장돼요',
      text: '데이터는 앱 안에 보관돼요. 휴대폰을 iCloud나 Google에 백업하면 그 백업에 포함될 수 있어요.',
    },
    permissions: {
      title: '허용한 권한만 사용해요',
      text: '캘린더는 가져올 때만 읽고 수정하지 않아요. 알림은 휴대폰 안에서 예약돼요.',
    },
    files: {
      title: '파일은 선택한 곳으로만 보내요',
      text: '백업과 CSV 파일은 암호화되지 않으니 믿을 수 있는 곳에 보관해 주세요.',
    },
    licenses: '오픈소스 라이선스',
  },
  ja: {
    title: 'Dayleafについて',
    appName: 'Dayleaf',
    version: 'バージョン {{version}}',
    privacy: 'プライバシー',
    offline: {
      title: '情報を収集しません',
      text: 'アカウント、広告、利用状況の解析はありません。Dayleafがデータをインターネットに送信することはありません。',
    },
    storage: {
      title: 'この端末に保存します',
      text: 'データはアプリ内に保存されます。端末をiCloudやGoogleにバックアップすると、その中に含まれることがあります。',
    },
    permissions: {
      title: '許可された範囲だけを使います',
      text: 'カレンダーは取り込むときだけ参照し、変更しません。通知は端末内で予約されます。',
    },
    files: {
      title: '書き出し先は自分で選べます',
      text: 'バックアップとCSVのファイルは暗号化されません。信頼できる場所に保管してください。',
    },
    licenses: 'オープンソースライセンス',
  },
});
