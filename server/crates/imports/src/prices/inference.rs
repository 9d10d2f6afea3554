//! Chooses the one date order or decimal separator that fits a whole file.

use clap::ValueEnum;

use super::error::{Cell, PriceFileError};

/// Collects evidence on the convention `C`, in constant memory.
pub struct Inference<C> {
    /// The command-line option that states the convention.
    option: &'static str,
    /// The conventions under which every cell so far is valid.
    candidates: Vec<C>,
    /// The cells that eliminated a candidate, in file order.
    eliminating_cells: Vec<Cell>,
    /// For a pair of candidates, the first cell to which they give different values.
    disagreements: Vec<([C; 2], Cell)>,
}

impl<C: ValueEnum + Copy + PartialEq> Inference<C> {
    pub fn new(option: &'static str) -> Self {
        Self {
            option,
            candidates: C::value_variants().to_vec(),
            eliminating_cells: Vec::new(),
            disagreements: Vec::new(),
        }
    }

    /// `parse_value` returns the cell's value under a convention, or `None` if it is invalid.
    /// A cell that is invalid under every convention is a bad row, not evidence.
    pub fn add_cell<T: PartialEq>(
        &mut self,
        line_number: u64,
        text: &str,
        parse_value: impl Fn(C) -> Option<T>,
    ) {
        let readings: Vec<(C, T)> = C::value_variants()
            .iter()
            .filter_map(|&convention| Some((convention, parse_value(convention)?)))
            .collect();
        if readings.is_empty() {
            return;
        }
        let build_cell = || Cell {
            line_number,
            value: text.to_owned(),
        };

        let candidate_count = self.candidates.len();
        self.candidates
            .retain(|candidate| readings.iter().any(|(valid, _)| valid == candidate));
        if self.candidates.len() < candidate_count {
            self.eliminating_cells.push(build_cell());
        }

        for (index, (first, first_value)) in readings.iter().enumerate() {
            for (second, second_value) in &readings[index + 1..] {
                let pair = [*first, *second];
                let is_known = self.disagreements.iter().any(|(known, _)| *known == pair);
                if first_value != second_value && !is_known {
                    self.disagreements.push((pair, build_cell()));
                }
            }
        }
    }

    pub fn select_convention(self) -> Result<C, PriceFileError> {
        if let ([], [.., earlier, later]) = (&self.candidates[..], &self.eliminating_cells[..]) {
            return Err(PriceFileError::MixedConventions {
                earlier: earlier.clone(),
                later: later.clone(),
                option: self.option,
            });
        }
        let open_disagreement = self
            .disagreements
            .iter()
            .find(|(pair, _)| pair.iter().all(|member| self.candidates.contains(member)));
        match open_disagreement {
            Some((_, cell)) => Err(PriceFileError::AmbiguousConvention {
                cell: cell.clone(),
                choices: self.format_choices(),
            }),
            // One cell never eliminates every candidate, and the rest give the same values.
            None => Ok(self.candidates[0]),
        }
    }

    fn format_choices(&self) -> String {
        let values = self.candidates.iter().filter_map(C::to_possible_value);
        let choices = values.map(|value| format!("--{} {}", self.option, value.get_name()));
        choices.collect::<Vec<_>>().join(" or ")
    }
}
