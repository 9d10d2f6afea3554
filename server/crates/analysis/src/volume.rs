//! Review counts over time.

use chrono::{Datelike, Days, Months, NaiveDate};

use crate::output::{Volume, VolumeBucket, VolumePeriod};

const MAX_BUCKET_COUNT: usize = 36;

/// `reviews` holds each review's date and whether it has the burst flag, in ascending date order.
pub fn compute_volume(reviews: &[(NaiveDate, bool)]) -> Volume {
    use VolumePeriod::{Day, Month, Quarter, Week, Year};

    let (Some(&(first_date, _)), Some(&(last_date, _))) = (reviews.first(), reviews.last()) else {
        return Volume {
            period: Day,
            buckets: Vec::new(),
        };
    };
    let period = [Day, Week, Month, Quarter]
        .into_iter()
        .find(|&period| {
            list_start_dates(period, first_date, last_date)
                .nth(MAX_BUCKET_COUNT)
                .is_none()
        })
        .unwrap_or(Year);

    let mut buckets: Vec<_> = list_start_dates(period, first_date, last_date)
        .take(MAX_BUCKET_COUNT)
        .map(|start_date| VolumeBucket {
            start_date,
            review_count: 0,
            burst_count: 0,
        })
        .collect();
    buckets.reverse();
    for &(date, is_burst) in reviews {
        // The first bucket also takes any review that is more than 36 years older than the last.
        let index = buckets[1..].partition_point(|bucket| bucket.start_date <= date);
        buckets[index].review_count += 1;
        buckets[index].burst_count += u32::from(is_burst);
    }
    Volume { period, buckets }
}

/// Lists the starts of the periods that cover `first_date..=last_date`, newest first.
fn list_start_dates(
    period: VolumePeriod,
    first_date: NaiveDate,
    last_date: NaiveDate,
) -> impl Iterator<Item = NaiveDate> {
    std::iter::successors(Some(get_period_start(period, last_date)), move |start| {
        let previous_day = start.pred_opt().filter(|day| *day >= first_date)?;
        Some(get_period_start(period, previous_day))
    })
}

/// Weeks start on Monday.
fn get_period_start(period: VolumePeriod, date: NaiveDate) -> NaiveDate {
    let (elapsed_days, elapsed_months) = match period {
        VolumePeriod::Day => (0, 0),
        VolumePeriod::Week => (date.weekday().num_days_from_monday(), 0),
        VolumePeriod::Month => (date.day0(), 0),
        VolumePeriod::Quarter => (date.day0(), date.month0() % 3),
        VolumePeriod::Year => (date.ordinal0(), 0),
    };
    date.checked_sub_days(Days::new(elapsed_days.into()))
        .map_or(NaiveDate::MIN, |day| day - Months::new(elapsed_months))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn compute_volume_for_dates(dates: &[&str]) -> Volume {
        let reviews: Vec<_> = dates
            .iter()
            .map(|date| (date.parse().unwrap(), false))
            .collect();
        compute_volume(&reviews)
    }

    #[test]
    fn period_is_the_shortest_with_at_most_36_buckets() {
        for (last_date, period, bucket_count, first_start) in [
            ("2020-03-21", VolumePeriod::Day, 36, "2020-02-15"),
            ("2020-03-22", VolumePeriod::Week, 6, "2020-02-10"),
            ("2023-01-31", VolumePeriod::Month, 36, "2020-02-01"),
            ("2023-02-01", VolumePeriod::Quarter, 13, "2020-01-01"),
            ("2029-01-01", VolumePeriod::Year, 10, "2020-01-01"),
        ] {
            let volume = compute_volume_for_dates(&["2020-02-15", last_date]);
            assert_eq!(
                (volume.period, volume.buckets.len()),
                (period, bucket_count)
            );
            assert_eq!(volume.buckets[0].start_date.to_string(), first_start);
        }
    }

    #[test]
    fn periods_without_reviews_have_empty_buckets() {
        let volume = compute_volume_for_dates(&["2026-05-01", "2026-05-03", "2026-05-03"]);
        let counts: Vec<_> = volume
            .buckets
            .iter()
            .map(|bucket| bucket.review_count)
            .collect();
        assert_eq!(counts, [1, 0, 2]);
    }

    #[test]
    fn first_bucket_takes_reviews_older_than_36_years() {
        let volume = compute_volume_for_dates(&["1970-01-01", "2026-05-03"]);
        assert_eq!(
            (volume.buckets.len(), volume.buckets[0].review_count),
            (36, 1)
        );
    }
}
