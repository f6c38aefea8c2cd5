import { createSlice } from '@reduxjs/toolkit';
import { createProject, filingUnder, recentValuesOf } from '../models/project';
import { queueRestored } from './shots';

const find = (state, id) => state.list.find((project) => project.id === id);

const slice = createSlice({
  name: 'projects',
  initialState: { list: [], activeId: null },
  reducers: {
    projectsRestored: (state, { payload }) => payload,
    projectCreated(state, { payload }) {
      state.list.push({ ...createProject(payload.id), ...payload });
      state.activeId = payload.id;
    },
    projectChanged(state, { payload }) {
      Object.assign(find(state, payload.id), payload);
    },
    projectDeleted(state, { payload: id }) {
      state.list = state.list.filter((project) => project.id !== id);
      if (state.activeId === id) state.activeId = null;
    },
    projectActivated(state, { payload: id }) {
      state.activeId = id;
    },
    boardValueChanged(state, { payload: { id, index, value } }) {
      find(state, id).rows[index].value = value;
    },
    numberTaken(state, { payload: id }) {
      const project = find(state, id);
      project.nextNumber += 1;
      for (const row of project.rows) row.recent = recentValuesOf(row);
    },
  },
  extraReducers(builder) {
    // A kill can come after a shot's entry is stored and before its project's counter is.
    builder.addCase(queueRestored, (state, { payload: shots }) => {
      for (const { filing } of shots) {
        const project = find(state, filing?.projectId);
        if (project) project.nextNumber = Math.max(project.nextNumber, filing.number + 1);
      }
    });
  },
});

export const {
  projectsRestored,
  projectCreated,
  projectChanged,
  projectDeleted,
  projectActivated,
  boardValueChanged,
} = slice.actions;
export default slice.reducer;

export const selectProjects = (state) => state.projects.list;
export const selectProject = (state, id) => find(state.projects, id);
export const selectActiveProject = (state) => selectProject(state, state.projects.activeId);

/**
 * Files a shot under a project as it was at the shutter. The number is taken only now that the
 * capture is in, so that a failed one leaves no gap.
 */
export function fileShot(projectAtShutter) {
  return (dispatch, getState) => {
    if (!projectAtShutter) return null;
    const current = selectProject(getState(), projectAtShutter.id);
    if (current) dispatch(slice.actions.numberTaken(current.id));
    return filingUnder({
      ...projectAtShutter,
      nextNumber: (current ?? projectAtShutter).nextNumber,
    });
  };
}
