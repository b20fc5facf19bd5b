import { defineMessages } from '../defineMessages';

/** `operatorText` passes the operator's own words through the direction isolation of values. */
export const feedsMessages = defineMessages({
  en: {
    adHeading: 'Ad · {{sponsor}}',
    adLabel: 'Advertisement from {{sponsor}}: {{text}}',
    adLinkFailed: 'Couldn’t open the link.',
    noticeTitle: 'Service notice',
    dismissNotice: 'Dismiss notice',
    operatorText: '{{text}}',
  },
  te: {
    adHeading: 'ప్రకటన · {{sponsor}}',
    adLabel: '{{sponsor}} ప్రకటన: {{text}}',
    adLinkFailed: 'లింక్ తెరవలేకపోయాం.',
    noticeTitle: 'మెట్రో సూచన',
    dismissNotice: 'సూచనను మూసివేయండి',
    operatorText: '{{text}}',
  },
  ur: {
    adHeading: 'اشتہار · {{sponsor}}',
    adLabel: '{{sponsor}} کا اشتہار: {{text}}',
    adLinkFailed: 'لنک نہیں کھل سکا۔',
    noticeTitle: 'میٹرو کی اطلاع',
    dismissNotice: 'اطلاع بند کریں',
    operatorText: '{{text}}',
  },
});
