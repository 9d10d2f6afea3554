//! Review analysis: reviews in, scores and evidence out.
