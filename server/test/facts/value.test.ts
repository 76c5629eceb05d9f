import {describe} from 'node:test';
import {testReadings} from './reading';

const range = ({value}) => value && [value.lowUsd, value.highUsd];

describe('a stated value', () =>
  testReadings(range, [
    ['The magnitude of this job is between $100,000 and $250,000.', [100_000, 250_000]],
    ['Size standard: $45M Project magnitude: $250K - $500K', [250_000, 500_000]],
    ['Construction magnitude runs from $1 to $5 million.', [1e6, 5e6]],
    ['Our estimated price range is $1.5M–$2.5M for the whole job.', [1.5e6, 2.5e6]],
    ['Magnitude of Construction. Between $25,000.00 and $100,000.00.', [25_000, 100_000]],
    ['Magnitude: between 500,000 and 1,000,000 dollars.', [500_000, 1e6]],
    ['Magnitude: more than $250,000 but less than $500,000.', [250_000, 500_000]],
    ['Magnitude of the work: between $500, 000 and $1,000,000.', [500_000, 1e6]],
    ['Under FAR 36.204(c), this job falls between $100,000 and $250,000.', [100_000, 250_000]],
    ['This project is expected to be between $250,000 and $500,000.', [250_000, 500_000]],
    ['The job is expected to cost $25,000 to $100,000.', [25_000, 100_000]],
    [
      'The magnitude of this project, under NAICS 238160, is between $25,000 and $100,000.',
      [25_000, 100_000],
    ],
    [
      'The magnitude is between one million dollars ($1,000,000) and five million dollars ($5,000,000).',
      [1e6, 5e6],
    ],
    ['Write to desk@example.gov. Estimated cost is $25,000 to $100,000.', [25_000, 100_000]],
    [
      'The work will be completed in two phases and its magnitude is $25,000 to $100,000.',
      [25_000, 100_000],
    ],
    ['The magnitude of the repair is less than $25,000.', [null, 25_000]],
    ['The estimated cost will not exceed $80,000.', [null, 80_000]],
    ['The magnitude of the repair is more than $10,000,000.', [1e7, null]],
    ['The estimated value of this project is $900,000.', [900_000, 900_000]],
    [
      'The magnitude is changed from between $25,000 and $100,000 to between $100,000 and $250,000.',
      [100_000, 250_000],
    ],
    [
      'Magnitude: $25,000 to $100,000. Amendment 2 revises the magnitude to $100,000 to $250,000.',
      [100_000, 250_000],
    ],
  ]));

describe('other sums', () =>
  testReadings(
    range,
    [
      'The estimated size standard for this code is $19 million.',
      'The magnitude is in the solicitation and the size standard is $45,000,000.',
      'If the estimated price exceeds $150,000, bonds are needed.',
      'List three projects of similar magnitude, between $500,000 and $1,000,000.',
      'Show one school with a construction cost of $5,000,000 or more.',
      'Task orders have an estimated value of $2,000 to $150,000.',
      'The guaranteed minimum is estimated at $2,500.',
      'The magnitude of the roof is about 12,000 square feet.',
      'The magnitude is between $500,000 and $1,000,000,000.',
      'The magnitude is between $250,00 and $500,000.',
      'The magnitude is between $500,000 and $100,000.',
    ].map(text => [text, null]),
  ));
