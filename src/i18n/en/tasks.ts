export const tasks = {
  events: {
    assigned: 'Assigned you a task',
    returned: 'Back with you: its owner left',
    due: 'Task due',
    completed: 'Completed a task',
  },
};
