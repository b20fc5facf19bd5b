import { defineMessages } from '../defineMessages';

export const feedsMessages = defineMessages({
  en: {
    ad: 'Ad',
    adLabel: 'Advertisement from {{sponsor}}: {{text}}',
    adLinkFailed: 'Couldn’t open the link.',
    noticeTitle: 'Service notice',
    dismissNotice: 'Dismiss notice',
    operatorText: '{{text}}',
  },
  te: {
    ad: 'ప్రకటన',
    adLabel: '{{sponsor}} ప్రకటన: {{text}}',
    adLinkFailed: 'లింక్ తెరవలేకపోయాం.',
    noticeTitle: 'మెట్రో సూచన',
    dismissNotice: 'సూచనను మూసివేయండి',
    operatorText: '{{text}}',
  },
  ur: {
    ad: 'اشتہار',
    adLabel: '{{sponsor}} کا اشتہار: {{text}}',
    adLinkFailed: 'لنک نہیں کھل سکا۔',
    noticeTitle: 'میٹرو کی اطلاع',
    dismissNotice: 'اطلاع بند کریں',
    operatorText: '{{text}}',
  },
});
