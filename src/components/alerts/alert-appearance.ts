import type { IconName } from '@/components/ui';
import type { Tone } from '@/design-system';
import type { AlertCategory, AlertRule, AlertSeverity } from '@/lib/api/generated/models';

export const SEVERITIES: Record<AlertSeverity, { label: string; tone: Tone }> = {
  info: { label: 'Info', tone: 'info' },
  warning: { label: 'Warning', tone: 'warning' },
  critical: { label: 'Critical', tone: 'danger' },
};

export const CATEGORY_LABELS: Record<AlertCategory, string> = {
  performance: 'Performance',
  security: 'Security',
};

interface RuleAppearance {
  icon: IconName;
  label: string;
  description: string;
  category: AlertCategory;
}

export const RULES: Record<AlertRule, RuleAppearance> = {
  gateway_offline: {
    icon: 'web-off',
    label: 'Gateway offline',
    description: 'Unreachable for 2 minutes',
    category: 'performance',
  },
  gateway_unstable: {
    icon: 'pulse',
    label: 'Repeated drops',
    description: 'Five or more in 10 minutes',
    category: 'performance',
  },
  extender_offline: {
    icon: 'access-point-off',
    label: 'Extender offline',
    description: 'Missing for 2 minutes',
    category: 'performance',
  },
  extender_weak_link: {
    icon: 'access-point',
    label: 'Weak extender links',
    description: 'Weak for 10 minutes',
    category: 'performance',
  },
  device_weak_signal: {
    icon: 'wifi-strength-1-alert',
    label: 'Weak device signals',
    description: 'TVs, consoles, desktops and smart home',
    category: 'performance',
  },
  slow_internet: {
    icon: 'speedometer-slow',
    label: 'Slow internet',
    description: 'Two tests in a row under half your speed',
    category: 'performance',
  },
  interference: {
    icon: 'waveform',
    label: 'Crowded channels',
    description: 'When automatic tuning can’t fix it',
    category: 'performance',
  },
  weak_encryption: {
    icon: 'shield-alert-outline',
    label: 'Outdated Wi-Fi security',
    description: 'No password, or old encryption',
    category: 'security',
  },
  wps_pin: {
    icon: 'dialpad',
    label: 'PIN pairing',
    description: 'A PIN can be guessed',
    category: 'security',
  },
  remote_administration: {
    icon: 'lock-open-variant-outline',
    label: 'Remote access to the gateway',
    description: 'Its settings are open to the internet',
    category: 'security',
  },
  upnp_port: {
    icon: 'door-open',
    label: 'Ports opened by devices',
    description: 'A device can be reached from outside',
    category: 'security',
  },
  new_device: {
    icon: 'help-network-outline',
    label: 'New devices',
    description: 'From the second day after setup',
    category: 'security',
  },
  address_change: {
    icon: 'call-merge',
    label: 'Devices that change address',
    description: 'They could slip out of a pause',
    category: 'security',
  },
};
