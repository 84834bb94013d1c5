import { api, buildDeleteRequest, mergeOnSuccess, removeOnSuccess } from './api';

// An occurrence moves money, and a change to its recipient can pause or end a schedule.
const SCHEDULE_TAGS = ['Ledger', 'Recipients', 'Notifications'];
const getScheduleUrl = (scheduleId) => `/schedules/${encodeURIComponent(scheduleId)}`;

const schedulesApi = api.injectEndpoints({
  endpoints: (build) => {
    const defineChange = (query, onQueryStarted = mergeOnSuccess('getSchedule')) =>
      build.mutation({ query, onQueryStarted, invalidatesTags: ['Ledger'] });
    const defineAction = (name) =>
      defineChange((id) => ({ method: 'POST', url: `${getScheduleUrl(id)}/${name}`, data: {} }));

    return {
      listSchedules: build.query({
        query: () => ({ url: '/schedules' }),
        transformResponse: (page) => page.items,
        providesTags: SCHEDULE_TAGS,
      }),
      getSchedule: build.query({
        query: (scheduleId) => ({ url: getScheduleUrl(scheduleId) }),
        providesTags: SCHEDULE_TAGS,
      }),
      editSchedule: defineChange(({ id, ...data }) => ({
        method: 'PATCH',
        url: getScheduleUrl(id),
        data,
      })),
      pauseSchedule: defineAction('pause'),
      resumeSchedule: defineAction('resume'),
      deleteSchedule: defineChange(
        (id) => buildDeleteRequest(getScheduleUrl(id)),
        removeOnSuccess('listSchedules'),
      ),
    };
  },
});

export const {
  useDeleteScheduleMutation,
  useEditScheduleMutation,
  useGetScheduleQuery,
  useListSchedulesQuery,
  usePauseScheduleMutation,
  useResumeScheduleMutation,
} = schedulesApi;

/** @returns {import('./moneyActions').MoneyRequest} */
export const buildScheduleRequest = (data) => ({ kind: 'request', url: '/schedules', data });
