import { createSelector, createSlice } from '@reduxjs/toolkit';

import { resourceApi } from './api/resource-api';
import { createPendingItemsSelector, matchItemSent } from './queue-slice';

export const RESOURCE_OPENED_KIND = 'resourceOpened';

// The list has no `body`: sync/resource-cache.js stores each resource's content under its own keys.
const resourcesSlice = createSlice({
  name: 'resources',
  initialState: { items: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(resourceApi.endpoints.listAssignedResources.matchFulfilled, (state, { payload }) => {
        // Always a new array, which makes the resource cache retry a copy that it could not fetch.
        state.items = [...payload.items];
      })
      .addMatcher(matchItemSent(RESOURCE_OPENED_KIND), (state, { payload: { item } }) => {
        const resource = state.items?.find(({ id }) => id === item.meta.resourceId);

        if (resource) {
          resource.openedAt ??= item.createdAt;
        }
      }),
});

export const resourcesReducer = resourcesSlice.reducer;

export const selectStoredResources = (state) => state.cache.resources.items;

/** The patient's resources, or null until loaded. */
export const selectOwnResources = createSelector(
  [selectStoredResources, createPendingItemsSelector(RESOURCE_OPENED_KIND)],
  (resources, pendingItems) =>
    resources?.map((resource) => {
      const item = pendingItems.find(({ meta }) => meta.resourceId === resource.id);

      return item ? { ...resource, openedAt: resource.openedAt ?? item.createdAt } : resource;
    }) ?? null,
);
