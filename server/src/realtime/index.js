import { deleteOldRealtimeMessages } from './notify-channel.js';

export const realtimeFeature = { jobs: [deleteOldRealtimeMessages] };
