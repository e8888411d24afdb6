const { TerminalReporter } = require('metro');

const IGNORED_EVENT_TYPES = [
  'initialize_started',
  'dep_graph_loading',
  'bundle_transform_progressed',
];

/** Omits Metro's banner and progress bars, which would push the printed addresses out of view. */
module.exports = class QuietMetroReporter extends TerminalReporter {
  update(event) {
    if (!IGNORED_EVENT_TYPES.includes(event.type)) {
      super.update(event);
    }
  }
};
