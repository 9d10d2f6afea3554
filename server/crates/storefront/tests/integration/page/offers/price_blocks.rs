use super::*;

#[test]
fn reads_a_single_offer_with_its_list_price() {
    let headline =
        build_headline(&[&build_price("$24.50"), UNIT_PRICE, &build_list_price("$30")].concat());
    assert_eq!(
        parse_offer(&(headline + &build_single_offer("$24.50"))),
        Some(Offer {
            price: "24.50".parse().unwrap(),
            currency: "USD".to_owned(),
            condition: OfferCondition::New,
            list_price: Some(30.into()),
        })
    );
}

#[test]
fn dollar_sign_is_the_marketplace_currency() {
    let page = parse_product_html(
        &build_product_page(&build_single_offer("$24.50")),
        Marketplace::Ca,
    );
    assert_eq!(page.product.offer.unwrap().currency, "CAD");
}

#[test]
fn currency_declared_by_the_form_resolves_the_dollar_sign() {
    let input = r#"<input name="items[0.base][customerVisiblePrice][currencyCode]" value="AUD">"#;
    let buy_box = build_buy_box(&[input, &build_section("qualifiedBuybox", "$24.50")]);
    assert_eq!(parse_offer(&buy_box).unwrap().currency, "AUD");
}

#[test]
fn converted_price_keeps_the_displayed_currency() {
    let offer = parse_offer(&build_single_offer("KRW31,900")).unwrap();
    assert_eq!(
        (offer.price, offer.currency.as_str()),
        (31_900.into(), "KRW")
    );
}

#[test]
fn reads_the_visible_parts_when_the_screen_reader_text_is_empty() {
    let price = r#"<span class="a-price"><span class="a-offscreen"> </span><span aria-hidden="true">
        <span class="a-price-whole">1.204 <span class="a-price-decimal">,</span></span>
        <span class="a-price-fraction">90</span> <span class="a-price-symbol">€</span></span></span>"#;
    let buy_box = build_buy_box(&[&wrap_in_div("corePriceDisplay_desktop_feature_div", price)]);
    assert_eq!(parse_price(&buy_box).unwrap(), "1204.90");
}

#[test]
fn unit_list_popover_and_range_prices_are_no_offer() {
    for content in [
        UNIT_PRICE.to_owned(),
        build_list_price("$30.00"),
        format!(
            r#"<div class="a-popover-preload">{}</div>"#,
            build_price("$19.00")
        ),
        format!(
            r#"<span class="a-price-range">{}-{}</span>"#,
            build_price("$9"),
            build_price("$12")
        ),
    ] {
        let buy_box =
            build_buy_box(&[&wrap_in_div("corePrice_feature_div", &content), CART_BUTTON]);
        assert_eq!(
            parse_offer(&(build_headline(&content) + &buy_box)),
            None,
            "{content}"
        );
    }
}

#[test]
fn buy_box_with_only_a_cart_button_uses_the_headline_price() {
    let content = build_headline(&build_price("$24.50")) + &build_buy_box(&[CART_BUTTON]);
    assert_eq!(parse_price(&content).unwrap(), "24.50");
}

#[test]
fn list_price_of_another_buying_option_is_ignored() {
    let headline = build_headline(&(build_price("$19.00") + &build_list_price("$30.00")));
    assert_eq!(
        parse_offer(&(headline + &build_single_offer("$24.50")))
            .unwrap()
            .list_price,
        None
    );
}

#[test]
fn list_price_must_exceed_the_price_in_the_same_currency() {
    for list_price in ["$24.50", "$20.00", "€30.00"] {
        let headline = build_headline(&(build_price("$24.50") + &build_list_price(list_price)));
        let offer = parse_offer(&(headline + &build_single_offer("$24.50"))).unwrap();
        assert_eq!(offer.list_price, None, "{list_price}");
    }
}

#[test]
fn reads_the_older_price_blocks() {
    let table = r#"<div id="price"><span class="priceBlockStrikePriceString">$30.00</span>
        <span id="priceblock_ourprice">$24.50</span></div>"#;
    let book = r#"<span id="price">$24.50</span><span id="listPrice">$30.00</span>"#;
    for content in [
        build_buy_box(&[CART_BUTTON]) + table,
        build_buy_box(&[r#"<span id="price_inside_buybox">$24.50</span>"#]) + table,
        build_buy_box(&[book]),
    ] {
        let offer = parse_offer(&content).unwrap();
        assert_eq!(
            (offer.price.to_string(), offer.list_price),
            ("24.50".to_owned(), Some(30.into()))
        );
    }
}
