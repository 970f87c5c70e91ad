import { api } from './api';

const passwordApi = api.injectEndpoints({
  endpoints: (build) => {
    const buildMutation = (path, isPublic) =>
      build.mutation({ query: (body) => ({ body, isPublic, method: 'POST', path }) });

    return {
      changePassword: buildMutation('/users/current/change-password', false),
      requestPasswordReset: buildMutation('/auth/forgot-password', true),
      resetPassword: buildMutation('/auth/reset-password', true),
      verifyPassword: buildMutation('/users/current/verify-password', false),
    };
  },
});

export const {
  useChangePasswordMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useVerifyPasswordMutation,
} = passwordApi;
