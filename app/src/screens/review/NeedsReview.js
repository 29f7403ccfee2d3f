const NeedsReview = () => null;

export default NeedsReview;
