use sha2::{Digest, Sha256};

/// Profile links carry this prefix; review datasets hold the same IDs without it.
const ACCOUNT_PREFIX: &str = "amzn1.account.";
const HASH_BYTE_COUNT: usize = 16;

/// Returns a pseudonym of 32 hexadecimal digits that is equal for a reviewer's page reviews and
/// imported reviews. Stored reviews hold this value, so the algorithm must not change.
pub fn hash_reviewer_id(raw_id: &str) -> String {
    let account_id = raw_id.strip_prefix(ACCOUNT_PREFIX).unwrap_or(raw_id);
    hex::encode(&Sha256::digest(account_id)[..HASH_BYTE_COUNT])
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn hash_is_the_first_half_of_sha256() {
        assert_eq!(hash_reviewer_id("abc"), "ba7816bf8f01cfea414140de5dae2223");
    }

    #[test]
    fn profile_and_dataset_ids_have_the_same_hash() {
        assert_eq!(
            hash_reviewer_id("amzn1.account.AEXAMPLE1"),
            hash_reviewer_id("AEXAMPLE1")
        );
    }
}
