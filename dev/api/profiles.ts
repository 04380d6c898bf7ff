import type {
  AllowanceRequest,
  DeviceProfileUpdate,
  DeviceResponse,
  PauseState,
  ProfileCreate,
  ProfileResponse,
  ProfileUpdate,
  ScheduleCreate,
  ScheduleResponse,
  ScheduleUpdate,
} from '@/lib/api/generated/models';

import { buildPauseState } from './devices';
import { createId } from './ids';
import { findById, type RouteContext, type Routes } from './routes';

export function buildProfile(overrides: Partial<ProfileResponse> = {}): ProfileResponse {
  return {
    id: createId(),
    locationId: createId(),
    name: 'Kids',
    pausedNow: false,
    pausedUntil: null,
    pauseState: buildPauseState(),
    deviceIds: [],
    schedules: [],
    week: [],
    ...overrides,
  };
}

export function buildSchedule(overrides: Partial<ScheduleResponse> = {}): ScheduleResponse {
  return {
    id: createId(),
    profileId: createId(),
    name: 'Bedtime',
    days: [1, 2, 3, 4, 5],
    start: '21:00',
    end: '07:00',
    enabled: true,
    ...overrides,
  };
}

/** Returns the state of a pause that is lifted for `minutes`. */
export function buildAllowedState(minutes: number): PauseState {
  const end = new Date(Date.now() + minutes * 60_000).toISOString();
  return buildPauseState({ allowedUntil: end, nextPauseAt: end });
}

function findProfile({ state, params }: RouteContext): ProfileResponse {
  return findById(state.profiles, params.profileId);
}

function findDevice({ state, params }: RouteContext): DeviceResponse {
  return findById(state.devices, params.deviceId);
}

const PROFILE = '/locations/:locationId/profiles/:profileId';
const DEVICE = '/locations/:locationId/devices/:deviceId';
const SCHEDULED_PAUSE = { isPaused: true, reason: 'schedule' } as const;

export const profileRoutes: Routes = {
  'GET /locations/:locationId/profiles': ({ state }): ProfileResponse[] => state.profiles,
  'POST /locations/:locationId/profiles': ({
    state,
    params,
    body,
  }: RouteContext<ProfileCreate>): ProfileResponse => {
    const profile = buildProfile({
      ...body,
      id: body.id ?? createId(),
      locationId: params.locationId,
    });
    state.profiles.push(profile);
    return profile;
  },
  [`PATCH ${PROFILE}`]: (context: RouteContext<ProfileUpdate>): ProfileResponse =>
    Object.assign(findProfile(context), context.body),
  [`DELETE ${PROFILE}`]: ({ state, params }: RouteContext): void => {
    state.profiles = state.profiles.filter(({ id }) => id !== params.profileId);
  },
  [`POST ${PROFILE}/pause`]: (context: RouteContext): ProfileResponse =>
    Object.assign(findProfile(context), {
      pausedNow: true,
      pauseState: buildPauseState({ isPaused: true, reason: 'profile' }),
    }),
  [`POST ${PROFILE}/resume`]: (context: RouteContext): ProfileResponse =>
    Object.assign(findProfile(context), { pausedNow: false, pauseState: buildPauseState() }),
  [`POST ${PROFILE}/allowance`]: (context: RouteContext<AllowanceRequest>): ProfileResponse =>
    Object.assign(findProfile(context), { pauseState: buildAllowedState(context.body.minutes) }),
  [`DELETE ${PROFILE}/allowance`]: (context: RouteContext): ProfileResponse =>
    Object.assign(findProfile(context), { pauseState: buildPauseState(SCHEDULED_PAUSE) }),

  [`POST ${PROFILE}/schedules`]: (context: RouteContext<ScheduleCreate>): ProfileResponse => {
    const profile = findProfile(context);
    const id = context.body.id ?? createId();
    profile.schedules.push(buildSchedule({ ...context.body, id, profileId: profile.id }));
    return profile;
  },
  [`PUT ${PROFILE}/schedules/:scheduleId`]: (
    context: RouteContext<ScheduleUpdate>,
  ): ProfileResponse => {
    const profile = findProfile(context);
    Object.assign(findById(profile.schedules, context.params.scheduleId), context.body);
    return profile;
  },
  [`DELETE ${PROFILE}/schedules/:scheduleId`]: (context: RouteContext): ProfileResponse => {
    const profile = findProfile(context);
    profile.schedules = profile.schedules.filter(({ id }) => id !== context.params.scheduleId);
    return profile;
  },

  [`POST ${DEVICE}/allowance`]: (context: RouteContext<AllowanceRequest>): DeviceResponse =>
    Object.assign(findDevice(context), { pauseState: buildAllowedState(context.body.minutes) }),
  [`DELETE ${DEVICE}/allowance`]: (context: RouteContext): DeviceResponse =>
    Object.assign(findDevice(context), { pauseState: buildPauseState(SCHEDULED_PAUSE) }),
  [`POST ${DEVICE}/approve`]: (context: RouteContext): DeviceResponse =>
    Object.assign(findDevice(context), { pauseState: buildPauseState() }),
  [`PUT ${DEVICE}/profile`]: (context: RouteContext<DeviceProfileUpdate>): DeviceResponse => {
    const { profileId } = context.body;
    const profileName = profileId && findById(context.state.profiles, profileId).name;
    return Object.assign(findDevice(context), { profileId, profileName });
  },
};
