/** The color names for each state of a task. A healthy task stays gray. */
export const STATE_COLORS = {
  ok: { fill: 'control', text: 'textMuted' },
  soon: { fill: 'warningFill', text: 'warning' },
  due: { fill: 'danger', text: 'danger' },
};

/** The badge tone for each state of a task. */
export const STATE_TONES = { ok: 'neutral', soon: 'warning', due: 'danger' };
