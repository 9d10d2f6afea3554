use analysis::AnalysisSummary;
use serde_json::json;

use crate::fixtures::*;

#[test]
fn summary_serializes_with_the_api_field_names() {
    let summary = run_analysis(vec![create_review(2, 0, "")]).summary;
    let expected = json!({
        "score": 60, "verdict": "Caution", "authenticity": 100, "sentiment": 0, "trend": 50,
        "reviewsAnalysed": 1, "flaggedCount": 0,
        "flagCounts": { "pattern": 0, "aiText": 0, "burst": 0 },
        "adjustedRating": 2.0, "note": "limitedReviews",
        "evidence": {
            "scoreRange": { "low": 29, "high": 79 },
            "sampleRating": 2.0, "starCounts": [0, 1, 0, 0, 0], "positiveCount": 0,
            "warnings": ["lowAdjustedRating"],
            "testedCounts": { "pattern": 0, "aiText": 0, "burst": 0 },
            "trendBasis": null, "bursts": [],
            "volume": {
                "period": "day",
                "buckets": [{ "startDate": "2027-01-10", "reviewCount": 1, "burstCount": 0 }],
            },
        },
    });
    assert_eq!(serde_json::to_value(&summary).unwrap(), expected);
    assert_eq!(
        serde_json::from_value::<AnalysisSummary>(expected).unwrap(),
        summary
    );
}
