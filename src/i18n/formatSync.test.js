import { describeRecord, describeRejection } from './formatSync';

describe('describeRecord', () => {
  it.each([
    ['profile', {}, 'Your profile'],
    ['bike', { name: 'Trail 1' }, 'Bike “Trail 1”'],
    ['maintenanceTask', { type: 'Wax the chain' }, 'Task “Wax the chain”'],
    ['ride', { startDate: '2020-03-04T12:00:00' }, 'Ride from Mar 4, 2020'],
    ['setup', { deletedAt: '2020-03-04T12:00:00Z' }, 'Deleting 1 setup'],
  ])('names the %s %j', (type, record, expectedName) => {
    expect(describeRecord({ type, record })).toBe(expectedName);
  });
});

describe('describeRejection', () => {
  it('names an invalid setting as the editor does', () => {
    const details = [{ path: '/shockPsi', message: 'must be <= 400' }];

    expect(describeRejection({ code: 'INVALID_RECORD', details })).toBe(
      'Shock air must be at most 400.',
    );
  });

  it('translates a known code', () => {
    expect(describeRejection({ code: 'RECORD_LIMIT_REACHED' })).toBe(
      'Your account is full.',
    );
  });

  it('keeps the message of an unknown code', () => {
    expect(describeRejection({ code: 'NEW', message: 'Too old.' })).toBe(
      'Too old.',
    );
  });
});
