import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  setNotificationChannelAsync,
  type NotificationChannelInput,
} from 'expo-notifications';

import { formatMessage } from '@/i18n';

import type { NotificationChannel } from './NotificationService';

const CRITICAL_VIBRATION_MS = [0, 600, 200, 600, 200, 600];

/**
 * A channel without `sound` has the phone's default sound. Android fixes a channel's sound and
 * importance at creation, so a change to either needs a new channel id.
 */
const CHANNEL_SETTINGS: Record<NotificationChannel, Omit<NotificationChannelInput, 'name'>> = {
  criticalFault: {
    importance: AndroidImportance.HIGH,
    // Alarm usage sounds on a silenced phone.
    audioAttributes: {
      usage: AndroidAudioUsage.ALARM,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: CRITICAL_VIBRATION_MS,
  },
  silentCriticalFault: { importance: AndroidImportance.HIGH, sound: null },
  fault: { importance: AndroidImportance.HIGH, enableVibrate: true },
  silentFault: { importance: AndroidImportance.LOW, sound: null },
  account: { importance: AndroidImportance.DEFAULT },
};

/** Creates the channels, or updates their names. */
export async function createAndroidChannels(): Promise<void> {
  const channels = Object.keys(CHANNEL_SETTINGS) as NotificationChannel[];
  await Promise.all(
    channels.map((channel) =>
      setNotificationChannelAsync(channel, {
        ...CHANNEL_SETTINGS[channel],
        name: formatMessage(`faults.channels.${channel}.name`),
        description: formatMessage(`faults.channels.${channel}.description`),
      }),
    ),
  );
}
