import { describe, expect, it } from 'vitest';
import { defineLifecycle } from '../../src/utils/lifecycle.js';

const lifecycle = defineLifecycle('an order', { open: ['filled'], filled: [] });

describe('defineLifecycle', () => {
  it('treats a status as open while another can follow it', () => {
    expect(lifecycle.openStatuses).toEqual(['open']);
  });

  it('refuses a transition that its table lacks', () => {
    expect(() => lifecycle.assertTransition('filled', 'open')).toThrow('from filled to open');
  });
});
