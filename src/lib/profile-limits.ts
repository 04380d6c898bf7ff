export const MAX_PROFILES = 20;
export const MAX_SCHEDULES = 10;

export const PROFILE_LIMIT_MESSAGE = `A location can have up to ${MAX_PROFILES} profiles. Delete one to add another.`;
export const SCHEDULE_LIMIT_MESSAGE = `A profile can have up to ${MAX_SCHEDULES} schedules. Delete one to add another.`;
