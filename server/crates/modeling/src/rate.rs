use std::fmt;

/// The share of true outcomes. Collect it from an iterator of `bool`.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub struct Rate {
    pub count: usize,
    pub total: usize,
}

impl Rate {
    pub fn to_fraction(self) -> f64 {
        self.count as f64 / self.total as f64
    }
}

impl FromIterator<bool> for Rate {
    fn from_iter<I: IntoIterator<Item = bool>>(outcomes: I) -> Self {
        outcomes
            .into_iter()
            .fold(Self::default(), |rate, outcome| Self {
                count: rate.count + usize::from(outcome),
                total: rate.total + 1,
            })
    }
}

impl fmt::Display for Rate {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        if self.total == 0 {
            return write!(formatter, "no data");
        }
        write!(
            formatter,
            "{:.2}% ({} of {})",
            100.0 * self.to_fraction(),
            self.count,
            self.total
        )
    }
}

/// Takes pairs of the expected and the predicted class, and returns the mean of both recalls.
pub fn compute_balanced_accuracy(outcomes: &[(bool, bool)]) -> f64 {
    let compute_recall = |class: bool| {
        let members = outcomes.iter().filter(|(expected, _)| *expected == class);
        members
            .map(|(_, predicted)| *predicted == class)
            .collect::<Rate>()
            .to_fraction()
    };
    (compute_recall(true) + compute_recall(false)) / 2.0
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn rate_displays_its_percentage_and_counts() {
        let rate: Rate = [true, false, false].into_iter().collect();
        assert_eq!(rate.to_string(), "33.33% (1 of 3)");
    }

    #[test]
    fn constant_prediction_has_balanced_accuracy_one_half() {
        let outcomes = [(true, true), (true, true), (true, true), (false, true)];
        assert_eq!(compute_balanced_accuracy(&outcomes), 0.5);
    }
}
