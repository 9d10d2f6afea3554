use imports::{MAX_ROW_BYTES, PriceFormat};

use crate::support::{read_file_error, read_rows, read_with_format};

const EXPECTED_ROWS: [&str; 2] = ["2026-03-01 19.99", "2026-03-02 1250.00"];

#[test]
fn reads_the_same_rows_from_every_layout() {
    for file in [
        "date,price\n2026-03-01,19.99\n2026-03-02,1250",
        "\u{feff}Date,Price\r\n2026-03-01,19.99\r\n2026-03-02,1250\r\n",
        "date,price\r2026-03-01,19.99\r2026-03-02,1250\r",
        "sep=;\nDatum;Preis\n2026-03-01;19,99\n2026-03-02;1.250,00\n",
        "DATE\tPRICE\n2026-03-01\t19.99\n2026-03-02\t1,250.00\n",
        "price | date\n19.99 | 2026-03-01\n1250 | 2026-03-02\n",
        "\"date\",\"price\"\n\"2026-03-01\",\"19,99\"\n\"2026-03-02\",\"1250\"\n",
        "Price history, by date\n\n# Exported: 2026-03-03\ndate,price\n2026-03-01,19.99\n2026-03-02,1250\n",
        "date,price\n\n,\n2026-03-01,19.99\n   \n2026-03-02,1250\n,,\n",
        "date,price\n2026-03-01,19.99,\n2026-03-02,1250,\n",
        ",note,date,price,\n0,5\" lid,2026-03-01,19.99,x\n1,\"two\nlines\",2026-03-02,1250,\n",
        "date,time,list price,price\n2026-03-01,08:00,30,19.99\n2026-03-02,09:00,1300,1250\n",
        "2026-03-01,19.99\n2026-03-02,1250\n",
        "2026-03-01;19,99\n2026-03-02;1250\n",
    ] {
        assert_eq!(read_rows(file), EXPECTED_ROWS, "{file:?}");
    }
}

#[test]
fn reads_utf16_with_a_bom() {
    let text = "\u{feff}date\tprice\r\n2026-03-01\t19.99\r\n2026-03-02\t1250\r\n";
    let file: Vec<u8> = text.encode_utf16().flat_map(u16::to_le_bytes).collect();

    assert_eq!(read_rows(file), EXPECTED_ROWS);
}

#[test]
fn recognizes_common_header_spellings() {
    for header in [
        "Timestamp (UTC),Price ($)",
        "checked_at,price_usd",
        "createdAt,currentPrice",
        "Date/Time,Amazon Price",
        "Price Date,Lowest Price [US$]",
        "Day,Amount",
        "Date (YYYY-MM-DD),Buy Box Price",
        "Fecha,Precio",
        "日付,価格",
    ] {
        let file = format!("{header}\n2026-03-01,19.99\n2026-03-02,1250\n");
        assert_eq!(read_rows(file), EXPECTED_ROWS, "{header}");
    }
}

#[test]
fn does_not_take_another_kind_of_price_for_the_price() {
    for name in ["List price", "used_price", "Target price", "Price (CHF)"] {
        let message = read_file_error(format!("date,{name}\n2026-03-01,19.99\n"));
        assert!(
            message.contains(name) && message.contains("--price-column"),
            "{message}"
        );
    }
}

#[test]
fn refuses_two_price_columns() {
    assert_eq!(
        read_file_error("date,Price,Sale price\n2026-03-01,30,19.99\n"),
        r#"line 1: the columns "Price" and "Sale price" are ambiguous; pass --price-column with one of them"#
    );
}

#[test]
fn uses_the_stated_columns() {
    let format = PriceFormat {
        date_column: Some("when".into()),
        price_column: Some("NEW".into()),
        ..PriceFormat::default()
    };
    let file = "When,Price,New\n2026-03-01,30,19.99\n2026-03-02,1300,1250\n";

    assert_eq!(read_with_format(file, format), EXPECTED_ROWS);
}

#[test]
fn refuses_a_price_column_in_another_currency() {
    assert_eq!(
        read_file_error("Datum;Preis (€)\n2026-03-01;19,99\n"),
        "line 1: the price column is in EUR; expected USD"
    );
}

#[test]
fn rejects_rows_of_another_currency_product_or_condition() {
    let file = "date,price,currency,ASIN,condition\n\
        2026-03-01,19.99,usd,B0KETTLE01,New\n\
        2026-03-01,\"9,99\",EUR,,\n\
        2026-03-01,9.99,,B0KETTLE02,\n\
        2026-03-01,9.99,$,,Used\n";

    let expected = [
        "2026-03-01 19.99",
        r#"line 3: currency is "EUR"; expected USD"#,
        r#"line 4: product ID is "B0KETTLE02"; expected B0KETTLE01"#,
        r#"line 5: condition is "Used"; expected new"#,
    ];
    assert_eq!(read_rows(file), expected);
}

#[test]
fn rejects_a_price_that_an_unquoted_comma_splits() {
    for (file, expected) in [
        ("date,price\n2026-03-01,19,99\n", "has 3 fields; expected 2"),
        (
            "date,price,note\n2026-03-01,1,250.00,\n",
            "has 4 fields; expected 3",
        ),
    ] {
        let message = read_rows(file).remove(0);
        assert!(
            message.starts_with(&format!("line 2: the row {expected}")),
            "{message}"
        );
    }
}

#[test]
fn counts_physical_lines_with_every_line_end() {
    let file = "Title\n\ndate,price,note\n\n\nx,1,\"a\nb\"\n\ny,1\nz,1";

    for line_end in ["\n", "\r\n", "\r"] {
        let rows = read_rows(file.replace('\n', line_end));
        let lines: Vec<_> = rows
            .iter()
            .map(|row| row.split(':').next().unwrap())
            .collect();
        assert_eq!(lines, ["line 6", "line 9", "line 10"], "{line_end:?}");
    }
}

#[test]
fn refuses_a_quote_that_hides_rows() {
    assert_eq!(
        read_file_error("date,price,note\n2026-03-01,19.99,\"sale\n2026-03-02,1250,\n"),
        "line 2: a quoted field contains the following rows; close its quote"
    );
}

#[test]
fn refuses_a_row_over_the_length_limit() {
    let message = read_file_error(format!("date,price\n{}", "9".repeat(2 * MAX_ROW_BYTES)));

    assert!(
        message.starts_with("the row after line 1 is longer than"),
        "{message}"
    );
}

#[test]
fn names_an_empty_file() {
    assert_eq!(read_file_error("\n \n"), "the file is empty");
}

#[test]
fn names_a_file_that_is_not_utf8_text() {
    let legacy_header = &b"Datum;Preis (\x80)\n2026-03-01;19,99\n"[..];
    let workbook = &b"PK\x03\x04\x14\x00\x06\x00"[..];

    for file in [legacy_header, workbook] {
        assert_eq!(
            read_file_error(file),
            r#"the file is not UTF-8 text; save it as "CSV UTF-8""#
        );
    }
}

#[test]
fn ignores_invalid_utf8_in_unused_columns() {
    let file = b"date,price,note\n2026-03-01,19.99,caf\xe9\n2026-03-02,1250,\n";

    assert_eq!(read_rows(file), EXPECTED_ROWS);
}
