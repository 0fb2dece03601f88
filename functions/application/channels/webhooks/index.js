import { dingtalk } from './dingtalk.js';
import { feishu } from './feishu.js';
import { generic } from './generic.js';
import { slack } from './slack.js';
import { wecom } from './wecom.js';

/**
 * buildRequest(channel, message, nowMs) returns {url, headers?, body}.
 * parseResponse({httpCode, body}) returns {failureCause, providerCode?}, where
 * a failureCause of null means that the receiver took the message.
 */
export const PROVIDER_BY_FORMAT = { generic, slack, wecom, feishu, dingtalk };
