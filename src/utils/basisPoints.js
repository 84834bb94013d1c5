import Big from 'big.js';

export const convertBpsToPercent = (basisPoints) => new Big(basisPoints).div(100);
