import { countOpenReviews } from './reviews.js';

export const snapshot = async (branchId) => ({ reviewCount: await countOpenReviews(branchId) });
